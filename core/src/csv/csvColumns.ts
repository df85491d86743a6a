import { indexLabels, normalizeLabel } from './normalizeLabel.ts';

/** The leading headers of every export, in file order. */
export const FIXED_COLUMNS = ['Date', 'Description', 'Category', 'Cost', 'Currency'] as const;
export type FixedColumn = (typeof FIXED_COLUMNS)[number];

export const GROUP_COLUMN = 'Group';

const COLUMN_BY_LABEL = indexLabels([...FIXED_COLUMNS, GROUP_COLUMN], {
  Date: 'Date, Fecha, Datum, Data',
  Description: `Description, Descripción, Concepto, Beschreibung, Descrizione, Descrição,
    Beschrijving, Omschrijving, Opis`,
  Category: 'Category, Categoría, Catégorie, Kategorie, Kategoria',
  Cost: `Cost, Amount, Coste, Costo, Importe, Coût, Montant, Kosten, Betrag, Importo, Custo, Valor,
    Bedrag, Koszt, Kwota`,
  Currency:
    'Currency, Moneda, Divisa, Devise, Monnaie, Währung, Valuta, Moeda, Munteenheid, Waluta',
  Group: 'Group',
});

/** Returns the column that a header names in any of the app's languages. */
export function identifyColumn(header: string): FixedColumn | typeof GROUP_COLUMN | undefined {
  return COLUMN_BY_LABEL.get(normalizeLabel(header));
}
