export interface RowMetrics {
  index: number;
  offset: number;
  length: number;
}

/** Row offsets of a virtualised list, so that it can jump to a row that was never mounted. */
export class RowLayout {
  private readonly heights = new Map<string, number>();
  private cache: { keys: ArrayLike<string>; metrics: RowMetrics[] } | null = null;

  constructor(private readonly estimatedHeight: number) {}

  setHeight(key: string, height: number): void {
    if (height !== (this.heights.get(key) ?? this.estimatedHeight)) this.cache = null;
    this.heights.set(key, height);
  }

  getMetrics(keys: ArrayLike<string>, index: number): RowMetrics {
    if (this.cache?.keys !== keys) this.cache = { keys, metrics: this.computeMetrics(keys) };
    return this.cache.metrics[index] ?? { index, offset: 0, length: 0 };
  }

  private computeMetrics(keys: ArrayLike<string>): RowMetrics[] {
    let nextOffset = 0;
    return Array.from(keys, (key, index) => {
      const metrics = {
        index,
        offset: nextOffset,
        length: this.heights.get(key) ?? this.estimatedHeight,
      };
      nextOffset += metrics.length;
      return metrics;
    });
  }
}
