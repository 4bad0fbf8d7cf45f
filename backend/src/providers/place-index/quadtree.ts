import FlatQueue from 'flatqueue';

import type { Point } from './sphere';

const LEAF_SIZE = 64;
// About a metre. Places that share a spot stay in one leaf, however many they are.
const SMALLEST_HALF = 1e-7;

/** A square of the x-z plane, which Thailand faces. */
class Cell {
  children: Cell[] | undefined;
  slots: number[] = [];
  /** The box around, and the chips of, every place that was ever here. Too large is only slower. */
  readonly box = [Infinity, Infinity, Infinity, -Infinity, -Infinity, -Infinity];
  chips = 0;

  constructor(
    readonly x: number,
    readonly z: number,
    readonly half: number,
  ) {}

  childAt([x, , z]: Point): Cell | undefined {
    return this.children?.[Number(x > this.x) + 2 * Number(z > this.z)];
  }

  gapTo(point: Point): number {
    let gap = 0;
    for (let axis = 0; axis < 3; axis++) {
      const outside = Math.max(0, this.box[axis]! - point[axis]!, point[axis]! - this.box[axis + 3]!);
      gap += outside * outside;
    }
    return gap;
  }
}

/** Groups numbered places by position. Unlike a packed tree, it takes one edit without a rebuild. */
export class Quadtree {
  private readonly root = new Cell(0, 0, 1);
  private readonly queue = new FlatQueue<Cell>();

  constructor(
    private readonly pointOf: (slot: number) => Point,
    private readonly chipsOf: (slot: number) => number,
  ) {}

  add(slot: number, into = this.root): void {
    const point = this.pointOf(slot);
    let leaf = into;
    for (let cell: Cell | undefined = into; cell; cell = cell.childAt(point)) {
      leaf = cell;
      cell.chips |= this.chipsOf(slot);
      for (let axis = 0; axis < 3; axis++) {
        cell.box[axis] = Math.min(cell.box[axis]!, point[axis]!);
        cell.box[axis + 3] = Math.max(cell.box[axis + 3]!, point[axis]!);
      }
    }
    if (leaf.slots.push(slot) > LEAF_SIZE && leaf.half > SMALLEST_HALF) this.split(leaf);
  }

  remove(slot: number): void {
    const point = this.pointOf(slot);
    let leaf = this.root;
    while (leaf.children) leaf = leaf.childAt(point)!;
    leaf.slots.splice(leaf.slots.indexOf(slot), 1);
  }

  /**
   * Visits the leaves that may hold one of the chips (0 for any), nearest first, until `visit` returns false.
   * No place in that leaf or a later one is nearer than its `gap`.
   */
  walk(from: Point, reach: number, chips: number, visit: (slots: number[], gap: number) => boolean): void {
    const { queue } = this;
    queue.clear();
    queue.push(this.root, 0);
    while (queue.length > 0) {
      const gap = queue.peekValue()!;
      const { children, slots } = queue.pop()!;
      if (!children) {
        if (visit(slots, gap)) continue;
        return;
      }
      for (const child of children) {
        if (chips !== 0 && (child.chips & chips) === 0) continue;
        const childGap = child.gapTo(from);
        if (childGap <= reach) queue.push(child, childGap);
      }
    }
  }

  private split(leaf: Cell): void {
    const half = leaf.half / 2;
    leaf.children = [-half, half].flatMap((dz) =>
      [-half, half].map((dx) => new Cell(leaf.x + dx, leaf.z + dz, half)),
    );
    for (const slot of leaf.slots.splice(0)) this.add(slot, leaf);
  }
}
