export interface IdempotencyTables {
  idempotencyKeys: { userId: string; idempotencyKey: string; recordId: string; createdAt: Date };
}
