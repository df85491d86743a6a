function splitKeywords(text: string): string[] {
  return text.trim().split(/\s*[,\n]\s*/);
}

/**
 * Receipt vocabulary, in lowercase and without diacritics. The lines of each list are English,
 * Spanish, French, German, Italian, Portuguese, Dutch and Polish.
 */
export const KEYWORDS = {
  subtotal: splitKeywords(`
    subtotal, sub total, subtot, subttl, sub ttl, sbtl, net total, total net, net amount, before tax, excl
    subtotal, base imponible, neto, sin iva
    sous total, total ht, montant ht, hors taxe
    zwischensumme, zw summe, netto, nettobetrag, nettoumsatz
    subtotale, sub totale, totale parziale, imponibile
    subtotal, sem iva
    subtotaal, sub totaal
    podsuma, suma czesciowa, sprzedaz opodatkowana, sprzed opod
  `),
  grandTotal: splitKeywords(`
    grand total, due, to pay, payable
    a pagar, gran total
    a payer, ttc, a regler
    zu zahlen, gesamtbetrag, gesamtsumme, endbetrag, endsumme, rechnungsbetrag
    totale complessivo, da pagare
    a pagar, total geral
    te betalen, eindtotaal
    do zaplaty
  `),
  total: splitKeywords(`
    total, totl, ttl, balance
    total
    total
    summe, gesamt, brutto
    totale
    total
    totaal, totaalbedrag
    suma, razem, lacznie
  `),
  tax: splitKeywords(`
    tax, taxes, sales tax, state tax, txtl, vat, gst, hst, pst, cgst, sgst
    iva, impuesto, igic, igv
    tva, taxe, tps, tvq
    mwst, ust, steuer, mehrwertsteuer, umsatzsteuer
    iva, imposta
    iva, imposto, icms, tributos
    btw
    ptu, podatek
  `),
  inclusive: splitKeywords(`
    incl, inc, including, included, with, after
    incluido, con
    inclus, comprise
    inkl, inklusive
    inclusa, compresa
    incluido, com
    inclusief
    z vat
  `),
  tip: splitKeywords(`
    tip, gratuity, grat, service, svc, surcharge
    propina, servicio
    pourboire
    trinkgeld, bedienung
    mancia, servizio
    gorjeta, servico
    fooi
    napiwek, serwis
  `),
  discount: splitKeywords(`
    discount, disc, coupon
    descuento, dto
    remise, rabais
    rabatt, nachlass
    sconto
    desconto
    korting
    rabat, opust, upust
  `),
  payment: splitKeywords(`
    cash, card, credit, debit, visa, mastercard, amex, paid, payment, tender, tendered, received, amount
    efectivo, tarjeta, entregado, pagado, importe
    especes, cb, paiement, montant
    bargeld, barzahlung, gegeben, karte, kartenzahlung, girocard, betrag
    contanti, bancomat, pagamento, importo
    dinheiro, numerario, cartao, multibanco, pago
    contant, kontant, pinnen, betaald
    gotowka, karta, platnosc, wplata
  `),
  /** Payment words that also occur inside item names, so they count only as the first word. */
  leadingPayment: splitKeywords('bar, carte, carta, pin'),
  change: splitKeywords(`
    change, chng
    cambio, vuelto
    rendu, monnaie
    ruckgeld, zuruck, wechselgeld
    resto
    troco
    wisselgeld, terug
    reszta
  `),
  /** Lines that give an amount for information only. */
  note: splitKeywords(`
    suggested, savings, saved
    sugerida, ahorro
    suggere, economise
    gespart, ersparnis
    suggerita, risparmio
    sugerida, poupanca
    bespaard, voordeel
    oszczedzasz
  `),
  /** Labels of whole numbers that are not amounts. */
  identifier: splitKeywords(`
    table, tbl, check, chk, order, ticket, receipt, invoice, guests, server, tel, phone, count, items
    mesa, factura, boleta, folio, telefono, articulos
    facture, couverts, articles
    tisch, rechnung, beleg, bon, nr, artikel
    tavolo, scontrino, documento, articoli
    fatura, pedido, itens
    tafel, factuur, artikelen
    stolik, paragon, nip
  `),
};
