// After ImagePickerModule.kt in expo-image-picker.

/** `assets` is null when the user backs out, and `pending` is what outlived a killed app. */
export const picker = {};

beforeEach(() => {
  Object.assign(picker, { isCameraAllowed: true, assets: null, pending: null });
});

export async function requestCameraPermissionsAsync() {
  return { granted: picker.isCameraAllowed };
}

export async function launchCameraAsync() {
  if (!picker.isCameraAllowed) throw new Error('User rejected permissions');
  return launchImageLibraryAsync({});
}

/** It asks for no permission. */
export async function launchImageLibraryAsync({ allowsMultipleSelection, selectionLimit }) {
  const most = allowsMultipleSelection ? selectionLimit || Infinity : 1;
  return { canceled: picker.assets === null, assets: picker.assets?.slice(0, most) ?? null };
}

export async function getPendingResultAsync() {
  const { pending } = picker;
  picker.pending = null;
  return pending;
}
