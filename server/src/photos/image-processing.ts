import { createFieldError } from '@hearthcut/core/errors';
import { LIMITS } from '@hearthcut/core/limits';
import type { PhotoKind } from '@hearthcut/core/schemas/photos';
import sharp, { type Sharp } from 'sharp';

export interface Renditions {
  fullSize: Buffer;
  thumbnail: Buffer;
}

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const FULL_SIZE_EDGE_PX = 2048;
// A portfolio thumbnail fills a browse card, so it is as wide as a phone at 2x.
const THUMBNAIL_EDGE_PX: Record<PhotoKind, number> = { avatar: 256, portfolio: 720, licence: 720 };

// Each image is processed once, so the operation cache would only hold memory.
sharp.cache(false);

function rejectUnreadableImage(): never {
  throw createFieldError('file', 'invalid_photo');
}

/** sharp writes no metadata unless asked to, which removes EXIF and GPS tags. */
function encodeJpeg(image: Sharp, edgePx: number): Promise<Buffer> {
  return image
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 84 })
    .toBuffer()
    .catch(rejectUnreadableImage);
}

/** Checks the header before decoding, so an oversized or foreign file is refused quickly. */
export async function createRenditions(upload: Buffer, kind: PhotoKind): Promise<Renditions> {
  if (upload.length === 0) rejectUnreadableImage();
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, compression, width, height } = await image
    .metadata()
    .catch(rejectUnreadableImage);

  if (!ACCEPTED_FORMATS.includes(format)) rejectUnreadableImage();
  if (compression === 'hevc') {
    throw createFieldError(
      'file',
      'invalid_photo',
      'We can’t read HEIC photos. Send it as a JPEG.',
    );
  }
  if (width * height > LIMITS.maxPhotoPixels) {
    throw createFieldError('file', 'too_large', 'A photo can have at most 60 megapixels.');
  }

  const fullSize = await encodeJpeg(image.autoOrient(), FULL_SIZE_EDGE_PX);
  return { fullSize, thumbnail: await encodeJpeg(sharp(fullSize), THUMBNAIL_EDGE_PX[kind]) };
}
