import { type DocumentReference, GrpcStatus } from 'firebase-admin/firestore';

/** Returns whether this call created the document. Of concurrent calls, exactly one does. */
export async function createIfAbsent(reference: DocumentReference, data: object): Promise<boolean> {
  try {
    await reference.create(data);
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
