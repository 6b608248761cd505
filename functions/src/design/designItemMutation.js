import { designItemType } from '../../../domain/records/designItem.js';

export const designItemMutation = { recordType: designItemType };
