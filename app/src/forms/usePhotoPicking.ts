import { mostBytesPerPhoto } from '@notebook/domain/api/photos';
import { isPdf, pdfType } from '@notebook/domain/photos/pdf';
import { longestPdfName } from '@notebook/domain/photos/photo';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { PhotoEdits } from '../database/queries/photos';
import type { PickedPicture } from '../services/photos';
import { useServices } from '../services/services';

/** "Pending" is what was picked just before Android killed the app behind the camera. */
type Source = 'camera' | 'gallery' | 'pdf' | 'pending';
type Options = { value: PhotoEdits; onChange(edits: PhotoEdits): void; room: number };
type Picked = { pictures: PickedPicture[]; isCameraDenied?: boolean };
type Outcome = { isCameraDenied?: boolean; refusal?: 'too-large' | 'not-pdf' };
type OnKept = (file: PhotoEdits['added'][number]) => void;

export const photoPickingKey = ['photo-picking'];

export function usePhotoPicking({
  value,
  onChange,
  room,
}: Options): UseMutationResult<Outcome, Error, Source> {
  const { camera, documentPicker, photoFiles } = useServices();
  const [wasKilledWhilePicking] = useState(value.isPicking);
  // A photo may be removed while others are being compressed.
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  }, [value]);

  async function pick(source: Source): Promise<Picked> {
    if (source === 'pending') return { pictures: await camera.takePending() };
    if (source === 'gallery') return { pictures: await camera.pickFromGallery(room) };

    const pictures = await camera.takePicture();
    return pictures === 'denied'
      ? { ...(await pick('gallery')), isCameraDenied: true }
      : { pictures };
  }

  /** Out of the picker's cache at once, and one at a time, since each is tens of megabytes open. */
  async function addPictures(source: Source, onKept: OnKept): Promise<Outcome> {
    const { pictures, isCameraDenied } = await pick(source);
    for (const picture of pictures.slice(0, room)) {
      const { bytes, width, height } = await camera.compress(picture);
      onKept({ sha256: await photoFiles.write(bytes), width, height });
    }
    return { isCameraDenied };
  }

  async function addPdf(onKept: OnKept): Promise<Outcome> {
    const file = await documentPicker.pick(pdfType);
    if (file === null) return {};
    if (file.size > mostBytesPerPhoto) return { refusal: 'too-large' };

    const bytes = await file.read();
    // A cloud drive may not know the size until the file is read.
    if (bytes.length > mostBytesPerPhoto) return { refusal: 'too-large' };
    if (!isPdf(bytes)) return { refusal: 'not-pdf' };

    const pdfName = file.name.replace(/\.pdf$/i, '').slice(0, longestPdfName) || 'PDF';
    onKept({ sha256: await photoFiles.write(bytes), pdfName });
    return {};
  }

  const picking = useMutation({
    mutationKey: photoPickingKey,
    async mutationFn(source: Source) {
      // This also writes the draft, before the camera can cost the app its life.
      onChange({ ...value, isPicking: true });
      const kept: PhotoEdits['added'] = [];
      const onKept: OnKept = (file) => kept.push(file);
      try {
        return await (source === 'pdf' ? addPdf(onKept) : addPictures(source, onKept));
      } finally {
        const edits = latest.current;
        onChange({ ...edits, added: [...edits.added, ...kept], isPicking: false });
      }
    },
  });

  const { mutate } = picking;
  useEffect(() => {
    if (wasKilledWhilePicking) mutate('pending');
  }, [wasKilledWhilePicking, mutate]);
  return picking;
}
