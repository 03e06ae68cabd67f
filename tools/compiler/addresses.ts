import { stretchesOf } from '@/domain/venue/block';
import { existsIn } from '@/domain/venue/house';
import type { Block, Venue } from '@/domain/venue/model';
import { unique } from 'remeda';

function sharedAddressesIn(blocks: Block[]): string[] {
  const faults = new Map<string, string>();
  const rows = new Map<string, { block: Block; from: number; to: number }[]>();
  for (const block of blocks) {
    block.rowLabels.forEach((row, rowIndex) => {
      const key = `${block.floor} ${block.side} ${block.label} ${row}`;
      const taken = rows.get(key) ?? [];
      rows.set(key, taken);
      for (const stretch of stretchesOf(block, rowIndex)) {
        const [from, to] = stretch.map((column) => block.firstNumbers[rowIndex] + column);
        const other = taken.find((span) => span.from <= to && from <= span.to);
        if (other) {
          const pair = `blocks ${other.block.id} and ${block.id}`;
          faults.set(pair, `${pair} both have row ${row}, seat ${Math.max(from, other.from)}`);
        }
        taken.push({ block, from, to });
      }
    });
  }
  return [...faults.values()];
}

/** A line for each printed address that names two seats, and for each id that the venue does not declare. */
export function addressFaultsOf({ layouts, levels, zones, blocks, solids, published }: Venue): string[] {
  const undeclared = (table: string, declared: { id: string }[], used: string[]) =>
    unique(used)
      .filter((id) => !declared.some((each) => each.id === id))
      .map((id) => `"${id}" is not among the venue's ${table}`);
  const layoutIds = [...blocks, ...solids].flatMap((part) => part.layoutIds ?? []);
  return [
    ...undeclared('layouts', layouts, [published.layoutId, ...layoutIds]),
    ...undeclared(
      'levels',
      levels,
      blocks.map((block) => block.floor),
    ),
    ...undeclared(
      'zones',
      zones,
      blocks.flatMap((block) => block.zones),
    ),
    ...unique(layouts.flatMap(({ id }) => sharedAddressesIn(blocks.filter(existsIn(id))))),
  ];
}
