import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PhotoEdits } from '../database/queries/photos';
import type { PickedPicture } from '../services/photos';
import { useServices } from '../services/services';

/** "Pending" is what was picked just before Android killed the app behind the camera. */
type Source = 'camera' | 'gallery' | 'pending';
type Options = { value: PhotoEdits; onChange(edits: PhotoEdits): void; room: number };
type Picked = { pictures: PickedPicture[]; isCameraDenied?: boolean };

export const photoPickingKey = ['photo-picking'];

export function usePhotoPicking({
  value,
  onChange,
  room,
}: Options): UseMutationResult<Picked, Error, Source> {
  const { camera, photoFiles } = useServices();
  const [wasKilledWhilePicking] = useState(value.isPicking);

  async function pick(source: Source): Promise<Picked> {
    if (source === 'pending') return { pictures: await camera.takePending() };
    if (source === 'gallery') return { pictures: await camera.pickFromGallery(room) };

    const pictures = await camera.takePicture();
    return pictures === 'denied'
      ? { ...(await pick('gallery')), isCameraDenied: true }
      : { pictures };
  }

  /** Out of the picker's cache at once, and one at a time, since each is tens of megabytes open. */
  async function keep(pictures: PickedPicture[]): Promise<PhotoEdits['added']> {
    const kept = [];
    for (const picture of pictures.slice(0, room)) {
      const { bytes, width, height } = await camera.compress(picture);
      kept.push({ sha256: await photoFiles.write(bytes), width, height });
    }
    return kept;
  }

  const picking = useMutation({
    mutationKey: photoPickingKey,
    async mutationFn(source: Source) {
      // This also writes the draft, before the camera can cost the app its life.
      onChange({ ...value, isPicking: true });
      const picked = await pick(source);
      const added = await keep(picked.pictures);

      onChange({ ...value, added: [...value.added, ...added], isPicking: false });
      return picked;
    },
  });

  const { mutate } = picking;
  useEffect(() => {
    if (wasKilledWhilePicking) mutate('pending');
  }, [wasKilledWhilePicking, mutate]);
  return picking;
}
