export interface MoveForm {
  recipient?: 'user' | 'unit';
  isCommentRequired?: boolean;
  hasDueDate?: boolean;
}

/** The inputs of each move that is made in a sheet. */
export const MOVE_FORMS = {
  assign: { recipient: 'user' },
  forwardToPerson: { recipient: 'user' },
  forwardToUnit: { recipient: 'unit' },
  copy: { recipient: 'user' },
  reopen: { recipient: 'user', isCommentRequired: true, hasDueDate: true },
  sendBack: { isCommentRequired: true },
  annotate: { isCommentRequired: true },
  reject: { isCommentRequired: true },
  approve: {},
  requestApproval: {},
  recall: {},
  close: {},
  archive: {},
} as const satisfies Record<string, MoveForm>;

export type SheetAction = keyof typeof MOVE_FORMS;
