import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { MEMBER_DIRECTORY_ID } from '../../../domain/memberDirectory.js';

export function getDirectoryRef(projectRef) {
  return projectRef.collection('directories').doc(MEMBER_DIRECTORY_ID);
}

/** Replaces one person's entry. `writer` must be the batch or transaction that changes the membership. */
export function writeDirectoryEntry(writer, projectRef, userId, entry) {
  writer.set(
    getDirectoryRef(projectRef),
    { projectId: projectRef.id, people: { [userId]: entry } },
    { mergeFields: ['projectId', new FieldPath('people', userId)] },
  );
}

export function writeDirectoryRole(writer, projectRef, userId, role) {
  writer.update(getDirectoryRef(projectRef), new FieldPath('people', userId, 'role'), role);
}

export function deleteDirectoryEntry(writer, projectRef, userId) {
  writer.update(getDirectoryRef(projectRef), new FieldPath('people', userId), FieldValue.delete());
}
