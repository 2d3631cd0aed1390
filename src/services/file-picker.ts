import { getDocumentAsync } from 'expo-document-picker';

/** A temporary copy of the file that the user chose. The system's type and size are unreliable, and omitted. */
export type PickedDocument = { uri: string; name: string };

/** Opens the system's file picker, filtered by `mimeTypes`. Returns null when the user cancels. */
export async function pickFile(mimeTypes: string[]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name } : null;
}
