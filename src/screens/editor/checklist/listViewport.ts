import { getRowItemId } from './rowKeys';
import { RowLayout } from '../../../model/rowLayout';
import { size } from '../../../theme/tokens';

/** The scroll geometry of the checklist. It changes on every frame, so it is not React state. */
export class ListViewport {
  readonly rowLayout = new RowLayout(size.touchTarget);

  private height = 0;
  private scrollOffset = 0;
  private dragStartOffset: number | null = null;

  setHeight(height: number): void {
    this.height = height;
  }

  setScrollOffset(offset: number): void {
    this.scrollOffset = offset;
  }

  setDragging(isDragging: boolean): void {
    this.dragStartOffset = isDragging ? this.scrollOffset : null;
  }

  /** Returns how many viewport heights the list has scrolled during the current drag. */
  countDraggedScreens(): number {
    if (this.dragStartOffset === null || this.height === 0) return 0;
    return Math.ceil(Math.abs(this.scrollOffset - this.dragStartOffset) / this.height);
  }

  /** Returns the nearest scroll offset that shows the row, or null if no scroll is needed. */
  getRevealOffset(rowKeys: readonly string[], itemId: string): number | null {
    const index = rowKeys.findIndex((rowKey) => getRowItemId(rowKey) === itemId);
    if (index < 0 || this.height === 0) return null;

    const row = this.rowLayout.getMetrics(rowKeys, index);
    const offset = Math.max(
      Math.min(this.scrollOffset, row.offset),
      row.offset + row.length - this.height,
    );
    return offset === this.scrollOffset ? null : offset;
  }
}
