import { parsePoseClip, type PoseClip } from '../pose/poseClip';

/** Opens the browser's file dialog for a clip. Resolves to null when the dialog is cancelled. */
export async function pickPoseClip(): Promise<PoseClip | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.json';
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? parsePoseClip(JSON.parse(await file.text())) : null;
}
