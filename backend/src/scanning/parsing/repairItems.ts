import type { InterpretedItem } from './interpretRow.ts';
import { isWithinOneEdit } from './isWithinOneEdit.ts';

/** An amount with more support than this is likelier to be right than the sum that disputes it. */
const MAX_REPAIRABLE_SUPPORT = 0.8;

function getSupport({ row }: InterpretedItem): number {
  return row.readings[0]?.support ?? 0;
}

/** Adds `differenceMinor` to the least certain item in which one misread digit explains it. */
export function repairItems(items: InterpretedItem[], differenceMinor: number): InterpretedItem[] {
  const isRepairable = (item: InterpretedItem): boolean => {
    const repairedMinor = item.amountMinor + differenceMinor;
    return (
      repairedMinor > 0 &&
      getSupport(item) <= MAX_REPAIRABLE_SUPPORT &&
      item.row.readings.some(({ amountMinor }) =>
        isWithinOneEdit(String(amountMinor), String(repairedMinor)),
      )
    );
  };
  const [misreadItem] = items
    .filter(isRepairable)
    .sort((left, right) => getSupport(left) - getSupport(right));
  return items.map((item) =>
    item === misreadItem ? { ...item, amountMinor: item.amountMinor + differenceMinor } : item,
  );
}
