import { randomUUID } from 'node:crypto';

import { waitUntil } from '../../dev/node/waitUntil';
import { writeChunks } from '../../functions/src/attachments/storage';
import { createMoneyVoucher, createPayment, LIMITS } from '../../src/domain';
import { adminFirestore, readCollection, readDocument } from '../support/serverData';
import {
  buildCurrentContext,
  buildCurrentSale,
  createJpeg,
  createShop,
  getOutcome,
  retryWhileUnavailable,
} from './shop';

let shop;
let staff;

beforeAll(async () => {
  shop = await createShop();
  staff = await shop.addMember('staff');
});

async function postSale(user = shop.owner) {
  const [{ id }] = await shop.pushVouchers([buildCurrentSale(user)], user);
  return id;
}

const uploadImage = (voucherId, fields = {}, user = shop.owner) =>
  shop.call(
    'uploadAttachment',
    { attachmentId: randomUUID(), voucherId, base64: createJpeg(), ...fields },
    user,
  );
const downloadImage = (attachmentId, user) => shop.call('downloadAttachment', { attachmentId }, user);
const removeImage = (attachmentId, user = shop.owner) =>
  shop.call('removeAttachment', { attachmentId }, user);

describe('uploadAttachment', () => {
  it('returns the metadata and the path at which it is stored', async () => {
    const voucherId = await postSale();

    const { attachment, fileUrl } = await uploadImage(voucherId);

    expect(attachment).toMatchObject({
      voucherId,
      mimeType: 'image/jpeg',
      sizeBytes: 100,
      createdBy: shop.owner.userId,
    });
    expect(await readDocument(fileUrl)).toMatchObject({ ...attachment, isVisibleToStaff: true });
  });

  it('returns the first attachment for a repeated id', async () => {
    const voucherId = await postSale();
    const firstResponse = await uploadImage(voucherId);

    expect(await uploadImage(voucherId, { attachmentId: firstResponse.attachment.id })).toEqual(
      firstResponse,
    );
  });

  it("refuses the id of another member's attachment", async () => {
    const { attachment } = await uploadImage(await postSale());

    expect(await getOutcome(uploadImage(await postSale(staff), { attachmentId: attachment.id }, staff))).toBe(
      'already-exists',
    );
  });

  it('refuses content that is not an image', async () => {
    const base64 = Buffer.from('%PDF-1.7').toString('base64');

    expect(await getOutcome(uploadImage(await postSale(), { base64 }))).toBe('notImage');
  });

  it('refuses an image one byte above 5 MB', async () => {
    const base64 = createJpeg(LIMITS.maxAttachmentBytes + 1);

    expect(await getOutcome(uploadImage(await postSale(), { base64 }))).toBe('fileTooLarge');
  });

  it('refuses a voucher that is not posted', async () => {
    expect(await getOutcome(uploadImage('missing'))).toBe('voucherMissing');
  });

  it('accepts one of two parallel uploads to a voucher that has 4 proofs', async () => {
    const voucherId = await postSale();
    for (let index = 0; index < 4; index++) await uploadImage(voucherId);

    const outcomes = await Promise.all(
      [1, 2].map(() => getOutcome(retryWhileUnavailable(() => uploadImage(voucherId)))),
    );

    expect(outcomes.sort()).toEqual(['ok', 'tooManyAttachments']);
  });

  it("accepts a staff member's proof on their own voucher", async () => {
    expect(await getOutcome(uploadImage(await postSale(staff), {}, staff))).toBe('ok');
  });

  it("refuses a staff member's proof on the owner's voucher", async () => {
    expect(await getOutcome(uploadImage(await postSale(), {}, staff))).toBe('permission-denied');
  });

  it("refuses an accountant's proof", async () => {
    const accountant = await shop.addMember('accountant');

    expect(await getOutcome(uploadImage(await postSale(), {}, accountant))).toBe('permission-denied');
  });
});

describe('downloadAttachment', () => {
  it('returns the bytes of a 5 MB image', async () => {
    const base64 = createJpeg(LIMITS.maxAttachmentBytes);
    const { attachment } = await uploadImage(await postSale(), { base64 });

    const response = await downloadImage(attachment.id, staff);

    // A failed toBe would print both 7 MB strings.
    expect(response.base64 === base64).toBe(true);
  });

  it('refuses staff the proof of an expense', async () => {
    const input = { accountId: 'rent', payments: [createPayment('cash', 5000)] };
    const [{ id }] = await shop.pushVouchers([
      createMoneyVoucher(buildCurrentContext(shop.owner), 'payment', input),
    ]);
    const { attachment } = await uploadImage(id);

    expect(await getOutcome(downloadImage(attachment.id, staff))).toBe('permission-denied');
  });

  it('reports an unknown id', async () => {
    expect(await getOutcome(downloadImage('missing', staff))).toBe('not-found');
  });
});

describe('chunks', () => {
  it('expire when their upload is interrupted', async () => {
    const path = `${shop.root}/attachments/interrupted`;

    await writeChunks(adminFirestore.doc(path), Buffer.from('partial'));

    expect(await readCollection(`${path}/chunks`)).toEqual([
      { bytes: Buffer.from('partial'), deleteAt: expect.anything() },
    ]);
  });

  it('neither change nor expire when a repeated upload writes them after the first has finished', async () => {
    const base64 = createJpeg();
    const { fileUrl } = await uploadImage(null, { base64 });

    await writeChunks(adminFirestore.doc(fileUrl), Buffer.from('repeated'));

    expect(await readCollection(`${fileUrl}/chunks`)).toEqual([{ bytes: Buffer.from(base64, 'base64') }]);
  });
});

describe('replacing the logo', () => {
  let proof;
  let oldLogo;
  let newLogo;

  beforeAll(async () => {
    [proof, oldLogo, newLogo] = await Promise.all([
      uploadImage(await postSale()),
      uploadImage(null),
      uploadImage(null),
    ]);
    for (const { attachment } of [proof, oldLogo, newLogo]) {
      await adminFirestore.doc(shop.root).update({ logoAttachmentId: attachment.id });
    }
    await waitUntil(async () => (await readDocument(oldLogo.fileUrl)) === undefined);
  });

  it("deletes the old logo's chunks", async () => {
    expect(await readCollection(`${oldLogo.fileUrl}/chunks`)).toEqual([]);
  });

  it('keeps the new logo', async () => {
    expect(await getOutcome(downloadImage(newLogo.attachment.id, staff))).toBe('ok');
  });

  it('keeps a proof that the profile named as its logo', async () => {
    expect(await getOutcome(downloadImage(proof.attachment.id, staff))).toBe('ok');
  });
});

describe('removeAttachment', () => {
  it('deletes the bytes of the uploader’s own proof', async () => {
    const { attachment, fileUrl } = await uploadImage(await postSale(staff), {}, staff);

    await removeImage(attachment.id, staff);

    expect(await readCollection(`${fileUrl}/chunks`)).toEqual([]);
    expect(await getOutcome(downloadImage(attachment.id, staff))).toBe('not-found');
  });

  it('lets the owner remove a proof that staff uploaded', async () => {
    const { attachment } = await uploadImage(await postSale(staff), {}, staff);

    expect(await getOutcome(removeImage(attachment.id))).toBe('ok');
  });

  it('does not let staff remove the owner’s proof from their own bill', async () => {
    const { attachment } = await uploadImage(await postSale(staff));

    expect(await getOutcome(removeImage(attachment.id, staff))).toBe('permission-denied');
  });

  it('makes room for another proof on a voucher that has five', async () => {
    const voucherId = await postSale();
    const { attachment } = await uploadImage(voucherId);
    for (let count = 1; count < LIMITS.maxAttachmentsPerVoucher; count++) await uploadImage(voucherId);

    await removeImage(attachment.id);

    expect(await getOutcome(uploadImage(voucherId))).toBe('ok');
  });

  it('refuses an upload that arrives after its removal', async () => {
    const attachmentId = randomUUID();
    await removeImage(attachmentId);

    expect(await getOutcome(uploadImage(await postSale(), { attachmentId }))).toBe('attachmentRemoved');
  });

  it('refuses to remove a logo', async () => {
    const { attachment } = await uploadImage(null);

    expect(await getOutcome(removeImage(attachment.id))).toBe('failed-precondition');
  });
});
