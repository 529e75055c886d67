import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { test as apiTest } from '../../../test/support/api-test';
import { createAccount, createJpeg, uploadPhoto, type TestUser } from '../../../test/support/users';

const test = apiTest.extend<{ owner: TestUser }>({
  owner: async ({ api }, provide) => provide(await createAccount(api, 'stylist', 'Nia Campbell')),
});

const MAX_BYTES = 15 * 1024 * 1024;
const jpeg = await createJpeg(600, 400);

async function uploadAndDownload(owner: TestUser, bytes: Buffer) {
  const { url } = await uploadPhoto(owner, 'portfolio', bytes);
  return sharp(await owner.get(url));
}

describe('processing', () => {
  test('a photo with orientation 6 is turned upright', async ({ owner }) => {
    const blackOnLeft = sharp(jpeg).extend({ left: 200, background: 'black' });
    const upload = await blackOnLeft.withMetadata({ orientation: 6 }).toBuffer();

    const image = await uploadAndDownload(owner, upload);

    const { width, height, orientation } = await image.metadata();
    expect({ width, height, orientation }).toEqual({ width: 400, height: 800 });
    const topRightPixel = await image
      .extract({ left: 390, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(Math.max(...topRightPixel)).toBeLessThan(10);
  });

  test('GPS and camera tags are removed', async ({ owner }) => {
    const upload = await sharp(jpeg)
      .withExif({
        IFD0: { Make: 'Acme' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 32/1 10/1' },
      })
      .toBuffer();
    expect(await sharp(upload).metadata()).toHaveProperty('exif');

    const image = await uploadAndDownload(owner, upload);

    expect(await image.metadata()).not.toHaveProperty('exif');
  });

  test.for(['png', 'webp'] as const)('a %s is served as a JPEG', async (format, { owner }) => {
    const image = await uploadAndDownload(owner, await sharp(jpeg).toFormat(format).toBuffer());

    expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 600, height: 400 });
  });

  test('the thumbnail is smaller and uncropped', async ({ owner }) => {
    const { thumbnailUrl } = await uploadPhoto(owner, 'portfolio', await createJpeg(1440, 720));

    expect(await sharp(await owner.get(thumbnailUrl)).metadata()).toMatchObject({
      width: 720,
      height: 360,
    });
  });
});

describe('refusals', () => {
  test.for([
    ['an empty file', Buffer.alloc(0)],
    ['a PDF', Buffer.from('%PDF-1.7\n')],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a HEIC header', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['half a JPEG', jpeg.subarray(0, jpeg.length / 2)],
  ] as const)('%s named .jpg is refused', async ([, bytes], { owner }) => {
    await expect(uploadPhoto(owner, 'portfolio', bytes)).rejects.toMatchObject({
      status: 400,
      fields: { file: expect.stringContaining('JPEG') },
    });
    expect((await owner.get('/me/portfolio')).items).toEqual([]);
  });

  test('15 MB is the largest file', async ({ owner }) => {
    await uploadPhoto(owner, 'portfolio', Buffer.concat([jpeg], MAX_BYTES));

    await expect(
      uploadPhoto(owner, 'portfolio', Buffer.concat([jpeg], MAX_BYTES + 1)),
    ).rejects.toMatchObject({
      status: 413,
      fields: { file: expect.stringContaining('15 MB') },
    });
  });

  test('over 60 megapixels is refused from the header alone', async ({ owner }) => {
    const upload = Buffer.from(jpeg);
    const frameHeaderOffset = upload.indexOf('ffc0', 0, 'hex');
    upload.writeUInt16BE(6001, frameHeaderOffset + 5);
    upload.writeUInt16BE(10_000, frameHeaderOffset + 7);

    await expect(uploadPhoto(owner, 'portfolio', upload)).rejects.toMatchObject({
      status: 413,
      fields: { file: expect.stringContaining('60 megapixels') },
    });
  });

  test('a portfolio stops at 30 photos, even when they arrive at once', async ({ owner }) => {
    const uploads = await Promise.allSettled(
      Array.from({ length: 32 }, () => uploadPhoto(owner, 'portfolio')),
    );

    const refusal = { reason: { status: 409, code: 'limit_reached' } };
    expect(uploads.filter(({ status }) => status === 'rejected')).toMatchObject([refusal, refusal]);
    expect((await owner.get('/me/portfolio')).items).toHaveLength(30);
  });

  test.for(['portfolio', 'licence'])(
    'a client cannot upload a %s photo',
    async (kind, { client }) => {
      await expect(uploadPhoto(client, kind)).rejects.toMatchObject({ status: 403 });
    },
  );
});

describe.for(['url', 'thumbnailUrl'])('serving the %s', (rendition) => {
  test('a portfolio photo has lasting cache headers', async ({ api, owner }) => {
    const photo = await uploadPhoto(owner, 'portfolio');

    const { headers } = await api.stranger.send('GET', photo[rendition]);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  test('a licence photo opens only for its owner and admins', async ({
    api,
    owner,
    admin,
    client,
  }) => {
    const photo = await uploadPhoto(owner, 'licence');
    const callers = [
      owner,
      admin,
      client,
      await createAccount(api, 'stylist', 'Tom'),
      api.stranger,
    ];

    const replies = await Promise.all(
      callers.map((caller) => caller.send('GET', photo[rendition])),
    );

    expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 404, 401]);
  });

  test('a licence photo is never cached', async ({ owner }) => {
    const photo = await uploadPhoto(owner, 'licence');

    expect((await owner.send('GET', photo[rendition])).headers.get('cache-control')).toBe(
      'no-store',
    );
  });
});

test('a new avatar replaces the old one', async ({ owner }) => {
  const oldAvatar = await uploadPhoto(owner, 'avatar');
  const newAvatar = await uploadPhoto(owner, 'avatar');

  expect((await owner.get('/me')).photoId).toBe(newAvatar.id);
  await expect(owner.get(oldAvatar.url)).rejects.toMatchObject({ status: 404 });
});

test('a deleted photo leaves the portfolio', async ({ owner }) => {
  const deletedPhoto = await uploadPhoto(owner, 'portfolio');
  const keptPhoto = await uploadPhoto(owner, 'portfolio');

  await owner.delete(`/photos/${deletedPhoto.id}`);

  expect((await owner.get('/me/portfolio')).items).toEqual([keptPhoto]);
});
