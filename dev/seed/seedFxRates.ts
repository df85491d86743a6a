import type { Database } from '@tallygrove/backend/db/database';

export async function seedFxRates(_db: Database): Promise<void> {}
