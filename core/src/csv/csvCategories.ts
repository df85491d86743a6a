import type { ExpenseContent } from '../api/expenseSchemas.ts';
import { CATEGORY_IDS, type CategoryId } from '../expenses/expenseEnums.ts';
import { indexLabels, normalizeLabel } from './normalizeLabel.ts';

type CsvCategory = Pick<ExpenseContent, 'kind' | 'categoryId'>;

const EXPORT_LABELS: Record<CategoryId | 'iou' | 'payment', string> = {
  food: 'Food',
  groceries: 'Groceries',
  rent: 'Rent',
  utilities: 'Utilities',
  transport: 'Transport',
  travel: 'Travel',
  entertainment: 'Entertainment',
  gifts: 'Gifts',
  other: 'Other',
  iou: 'IOU',
  payment: 'Payment',
};

const KIND_BY_LABEL = indexLabels(['iou', 'payment'], {
  iou: 'IOU',
  payment: `Payment, Pago, Paiement, Zahlung, Pagamento, Betaling, Płatność, Betalning, Maksu,
    Pembayaran, Платеж, 支払い, 付款, การชำระเงิน`,
});

const CATEGORY_ID_BY_LABEL = indexLabels(CATEGORY_IDS, {
  food: `Food, Food and drink, Food and drink - Other, Dining out, Liquor, Restaurant, Restaurants,
    Comida, Comida y bebida, Restaurante, Restaurantes, Licor, Repas, Nourriture, Alcool, Essen,
    Essen und Trinken, Essen gehen, Alkohol, Cibo, Ristorante, Alcolici, Alimentação, Jantar fora,
    Eten, Uit eten, Drank, Jedzenie, Restauracje`,
  groceries: `Groceries, Supermercado, Comestibles, Alimentos, Courses, Épicerie, Lebensmittel,
    Alimentari, Spesa, Mercado, Mercearia, Boodschappen, Artykuły spożywcze, Zakupy spożywcze`,
  rent: `Rent, Mortgage, Alquiler, Hipoteca, Loyer, Hypothèque, Miete, Hypothek, Affitto, Mutuo,
    Aluguel, Renda, Huur, Hypotheek, Czynsz`,
  utilities: `Utilities, Utilities - Other, Electricity, Heat/gas, Water, Trash, Cleaning,
    TV/Phone/Internet, Internet, Electricidad, Agua, Calefacción, TV/Teléfono/Internet, Électricité,
    Eau, Chauffage/gaz, TV/Téléphone/Internet, Nebenkosten, Strom, Wasser, Heizung/Gas, Müll,
    TV/Telefon/Internet, Utenze, Elettricità, Acqua, Eletricidade, TV/Telefone/Internet,
    Elektriciteit, TV/Telefoon/Internet, Rachunki, Prąd, Woda`,
  transport: `Transport, Transportation, Transportation - Other, Bicycle, Bus/train, Car, Gas/fuel,
    Parking, Taxi, Transporte, Coche, Gasolina, Autobús/tren, Transports, Voiture, Carburant,
    Essence, Verkehrsmittel, Auto, Bus/Zug, Benzin, Benzin/Treibstoff, Parken, Fahrrad, Trasporti,
    Carburante, Parcheggio, Carro, Combustível, Estacionamento, Vervoer, Brandstof, Parkeren, Paliwo`,
  travel: `Travel, Hotel, Plane, Viaje, Viajes, Avión, Voyage, Reise, Reisen, Flugzeug, Viaggi,
    Aereo, Viagem, Viagens, Avião, Reizen, Vliegtuig, Podróże, Samolot`,
  entertainment: `Entertainment, Entertainment - Other, Games, Movies, Music, Sports, Sport, Ocio,
    Entretenimiento, Juegos, Películas, Música, Deportes, Loisirs, Divertissement, Jeux, Cinéma,
    Musique, Unterhaltung, Spiele, Filme, Kino, Musik, Intrattenimento, Giochi, Entretenimento,
    Lazer, Jogos, Films, Muziek, Rozrywka`,
  gifts: 'Gifts, Regalos, Cadeaux, Geschenke, Regali, Presentes, Cadeaus, Prezenty',
  other: 'Other',
});

export function formatCsvCategory({ kind, categoryId }: CsvCategory): string {
  return EXPORT_LABELS[kind === 'expense' ? categoryId : kind];
}

/** An unknown label is an expense in the category `other`. */
export function parseCsvCategory(text: string): CsvCategory {
  const label = normalizeLabel(text);
  return {
    kind: KIND_BY_LABEL.get(label) ?? 'expense',
    categoryId: CATEGORY_ID_BY_LABEL.get(label) ?? 'other',
  };
}
