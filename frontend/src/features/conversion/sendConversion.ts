import type { ConvertGroupRequest } from '@tallygrove/core/api/fxSchemas';
import { ApiError } from '../../api/errors';
import type { Session } from '../../session/openSession';
import { requestAndSync } from '../../session/requestAndSync';
import type { ReadyPreview } from './useConversionPreview';

const CONVERSION_TIMEOUT_MS = 60_000;

export async function sendConversion(
  session: Session,
  groupId: string,
  fromCurrency: string,
  { conversion, converted }: ReadyPreview,
): Promise<void> {
  const baseVersions = Object.fromEntries(converted.map(({ id, version }) => [id, version]));
  const data: ConvertGroupRequest = { ...conversion, fromCurrency, baseVersions };
  try {
    await requestAndSync(session, {
      method: 'POST',
      url: `/groups/${groupId}/conversions`,
      data,
      timeout: CONVERSION_TIMEOUT_MS,
    });
  } catch (error) {
    // The refusal can be caused by a change that this device has yet to fetch.
    if (error instanceof ApiError) await session.engine.sync();
    throw error;
  }
}
