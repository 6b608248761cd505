import { enforceIndexes } from '../../dev/server/enforceIndexes.js';

enforceIndexes('firestore.indexes.json');
