/**
 * Adds a project event to `writer`, a batch or a transaction.
 *
 * `summary` and `detail` are the two lines that the Inbox shows; they refer to users only through
 * formatUserToken. Every member sees the event. `recipientIds` and `recipientRoles` name those whom
 * it concerns directly, who also get a push. A deterministic `id` makes the write idempotent.
 */
export function writeEvent(
  writer,
  projectRef,
  {
    id,
    kind,
    targetType,
    targetId,
    summary,
    detail = '',
    actorId = null,
    recipientIds = [],
    recipientRoles = [],
    createdAt,
  },
) {
  const events = projectRef.collection('events');
  writer.set(id ? events.doc(id) : events.doc(), {
    projectId: projectRef.id,
    kind,
    targetType,
    targetId,
    summary,
    detail,
    actorId,
    recipientIds,
    recipientRoles,
    createdAt,
  });
}
