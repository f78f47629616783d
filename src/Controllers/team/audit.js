/**
 * Resolves to one `AuditEventPage`, newest first. Null filters and a null `cursor` are omitted.
 *
 * @returns {(...thunkArguments: unknown[]) => Promise<import('../../API/generated/data-contracts').AuditEventPage>}
 */
export const loadAuditEvents =
  ({ cursor, limit, action, actorId }) =>
  (dispatch, getState, { services }) =>
    services.api.audit.listAuditEvents({
      limit,
      cursor: cursor ?? undefined,
      action: action ?? undefined,
      actorId: actorId ?? undefined,
    });
