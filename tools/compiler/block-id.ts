import type { Block } from '@/domain/venue/model';

/** The id spells the printed address of the block's first seat, so it outlives changes to other blocks. */
export function withId(block: Omit<Block, 'id'>): Block {
  const address = [
    block.floor,
    block.side,
    block.label,
    `r${block.rowLabels[0]}`,
    `n${block.firstNumbers[0]}`,
  ];
  const layout = block.layoutIds ? `@${block.layoutIds[0]}` : '';
  return { id: address.filter(Boolean).join('.') + layout, ...block };
}
