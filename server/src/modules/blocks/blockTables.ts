export interface BlockTables {
  userBlocks: { blockerId: string; blockedId: string; createdAt: Date };
}
