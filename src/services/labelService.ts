import type { ServiceContext, UndoAction } from './context';
import { deleteLabelRow, findLabelByName, findOrInsertLabel, writeLabelName } from '../db/labels';
import { type LabelAssignments, writeLabelAssignment } from '../db/noteLabels';
import { AppError } from '../model/errors';
import { type Label, parseName } from '../model/labels';

export class LabelService {
  constructor(private readonly context: ServiceContext) {}

  addLabel(input: string): Promise<Label> {
    const id = this.context.device.crypto.createId();
    return this.context.database.write(async (transaction) => {
      const label = await findOrInsertLabel(transaction, { id, name: parseName(input) });
      if (label.id !== id) throw new AppError('nameTaken', { name: label.name });
      return label;
    });
  }

  /** If another label has the name, changes nothing and returns that label. */
  setLabelName(labelId: string, input: string): Promise<Label | null> {
    return this.context.database.write(async (transaction) => {
      const name = parseName(input);
      const existingLabel = await findLabelByName(transaction, name);
      if (existingLabel && existingLabel.id !== labelId) return existingLabel;

      await writeLabelName(transaction, { id: labelId, name });
      return null;
    });
  }

  mergeLabels(sourceId: string, targetId: string): Promise<void> {
    return this.context.database.write(async (transaction) => {
      await writeLabelAssignment(
        transaction,
        await deleteLabelRow(transaction, sourceId),
        targetId,
        true,
      );
    });
  }

  async removeLabel(label: Label): Promise<UndoAction> {
    const { database } = this.context;
    const noteIds = await database.write((transaction) => deleteLabelRow(transaction, label.id));

    return () =>
      database.write(async (transaction) => {
        const { id } = await findOrInsertLabel(transaction, label);
        await writeLabelAssignment(transaction, noteIds, id, true);
      });
  }

  async assignLabels(
    noteIds: readonly string[],
    assignments: LabelAssignments,
  ): Promise<UndoAction> {
    const { database } = this.context;
    const changedIdsByLabel = new Map<string, string[]>();

    await database.write(async (transaction) => {
      for (const [labelId, isAssigned] of Object.entries(assignments)) {
        changedIdsByLabel.set(
          labelId,
          await writeLabelAssignment(transaction, noteIds, labelId, isAssigned),
        );
      }
    });

    return () =>
      database.write(async (transaction) => {
        for (const [labelId, changedIds] of changedIdsByLabel) {
          await writeLabelAssignment(transaction, changedIds, labelId, !assignments[labelId]);
        }
      });
  }
}
