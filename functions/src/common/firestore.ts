import { initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore, type DocumentSnapshot } from 'firebase-admin/firestore';

export const adminApp = initializeApp();
export const firestore = getFirestore(adminApp);

export const getUserReference = (userId: string) => firestore.collection('users').doc(userId);

export const getBusinessReference = (businessId: string) =>
  firestore.collection('businesses').doc(businessId);

export const getMemberReference = (businessId: string, userId: string) =>
  getBusinessReference(businessId).collection('members').doc(userId);

export function addServerTimestamp<Data extends object>(data: Data): Data & { serverUpdatedAt: FieldValue } {
  return { ...data, serverUpdatedAt: FieldValue.serverTimestamp() };
}

/** Returns the document without `serverUpdatedAt`, or null when it does not exist. */
export function readData<Data>(snapshot: DocumentSnapshot): Data | null {
  const data = snapshot.data();
  if (!data) return null;
  const { serverUpdatedAt: _serverUpdatedAt, ...fields } = data;
  return fields as Data;
}
