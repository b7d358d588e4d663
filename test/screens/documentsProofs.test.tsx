import { screen, waitFor } from '@testing-library/react-native';

import { waitForEmptyOutbox } from '../../dev/node/device';
import { waitUntil } from '../../dev/node/waitUntil';
import { listAttachments } from '../../src/database';
import { LIMITS } from '../../src/domain';
import {
  addAttachment,
  loadAttachmentFile,
} from '../../src/features/documents/services/attachments/attachmentFiles';
import { saveLogo } from '../../src/features/documents/services/attachments/logo';
import { getLastPdfHtml, setPickedImage } from '../fakes/documents';
import { pressButton, pressText, renderApp, startMemberDevice, startShop } from '../support/app';
import { saveBulbSale } from '../support/saving';

const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 4, 5, 6, 7, 8]);
const JPEG_IMAGE = {
  base64: JPEG_BYTES.toString('base64'),
  mimeType: 'image/jpeg',
  sizeBytes: JPEG_BYTES.length,
};

async function openInvoice() {
  const shop = await startShop();
  const sale = await saveBulbSale(shop);
  setPickedImage(shop.services, JPEG_BYTES);
  return { shop, sale, view: renderApp(shop, `/invoices/${sale.id}`) };
}

async function takeProofPhoto() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add proof photo' })).toBeEnabled());
  await pressButton('Add proof photo');
  await pressText('Take a photo');
}

async function readOpenProof({ services }) {
  const image = await screen.findByTestId('proof-image');
  return services.files.contents.get(image.props.source.uri);
}

describe('proofs', () => {
  it('uploads a photo taken offline, and shows it on a second device', async () => {
    const { shop, sale, view } = await openInvoice();
    shop.services.network.setConnected(false);
    await takeProofPhoto();
    await pressButton('Proof photo 1');
    await screen.findByText('Waiting to upload');
    view.unmount();

    shop.services.network.setConnected(true);
    await waitForEmptyOutbox(shop.books);
    const secondDevice = await startMemberDevice(shop, 'accountant');
    renderApp(secondDevice, `/invoices/${sale.id}`);
    await pressButton('Proof photo 1');

    expect(await readOpenProof(secondDevice)).toEqual(JPEG_BYTES);
  });

  it('stops offering more after five photos', async () => {
    await openInvoice();

    for (const count of [1, 2, 3, 4, 5]) {
      await takeProofPhoto();
      await screen.findByText(`${count} of 5`);
    }

    expect(screen.queryByText('Add proof photo')).toBeNull();
  });

  it.each([
    ['is not an image', Buffer.from('%PDF-1.7 not a photo'), 'That file is not a photo. Choose another.'],
    [
      'is over 5 MB',
      Buffer.concat([JPEG_BYTES], LIMITS.maxAttachmentBytes + 1),
      'That photo is larger than 5 MB. Choose another.',
    ],
  ])('refuses a file that %s', async (_case, content, expectedMessage) => {
    const { shop, sale } = await openInvoice();
    setPickedImage(shop.services, content);

    await takeProofPhoto();

    await waitFor(() => expect(shop.services.feedback.showToast).toHaveBeenCalledWith(expectedMessage));
    expect(listAttachments(shop.books.database, sale.id)).toEqual([]);
  });

  it('links to the system settings when the camera is refused', async () => {
    const { shop } = await openInvoice();
    shop.services.images.pickImage.mockResolvedValue({ status: 'denied' });

    await takeProofPhoto();
    await pressButton('Open phone settings');

    await waitFor(() => expect(shop.services.links.openSystemSettings).toHaveBeenCalled());
  });

  it('does not let staff add a photo to the owner’s bill', async () => {
    const shop = await startShop();
    const sale = await saveBulbSale(shop);
    await waitForEmptyOutbox(shop.books);

    renderApp(await startMemberDevice(shop, 'staff'), `/invoices/${sale.id}`);

    await screen.findByText('Total ₹236.00');
    expect(screen.queryByText('Add proof photo')).toBeNull();
  });
});

describe('removing a proof', () => {
  async function startShopWithProof() {
    const shop = await startShop();
    const sale = await saveBulbSale(shop);
    await addAttachment(shop.services, shop.books, JPEG_IMAGE, sale.id);
    await waitForEmptyOutbox(shop.books);
    const counter = await startMemberDevice(shop, 'staff');
    const proof = await waitUntil(() => listAttachments(counter.books.database, sale.id)[0]);
    await loadAttachmentFile(counter.services, counter.books, proof);
    return { shop, sale, counter };
  }

  async function removeFirstProof() {
    await pressButton('Proof photo 1');
    await pressButton('Remove photo');
    await pressButton('Remove');
    await screen.findByText('0 of 5');
  }

  it('works offline, and then deletes the photo from another device', async () => {
    const { shop, sale, counter } = await startShopWithProof();
    shop.services.network.setConnected(false);
    renderApp(shop, `/invoices/${sale.id}`);

    await removeFirstProof();
    shop.services.network.setConnected(true);

    await waitUntil(() => counter.services.files.contents.size === 0);
    expect(listAttachments(counter.books.database, sale.id)).toEqual([]);
  });

  it('never uploads a photo that was removed while offline', async () => {
    const { shop } = await openInvoice();
    shop.services.network.setConnected(false);
    await takeProofPhoto();
    await removeFirstProof();
    const readBase64 = jest.spyOn(shop.services.files, 'readBase64');

    shop.services.network.setConnected(true);
    await waitForEmptyOutbox(shop.books);

    expect(readBase64).not.toHaveBeenCalled();
    expect(shop.books.store.getState().rejectedChanges).toEqual([]);
  });

  it('is not offered to staff for the owner’s photo', async () => {
    const { sale, counter } = await startShopWithProof();
    renderApp(counter, `/invoices/${sale.id}`);

    await pressButton('Proof photo 1');

    await screen.findByText('Share photo');
    expect(screen.queryByText('Remove photo')).toBeNull();
  });
});

it('prints the owner’s logo on a PDF from a staff device', async () => {
  const shop = await startShop();

  const dataUri = `data:image/jpeg;base64,${JPEG_IMAGE.base64}`;
  await saveLogo(shop.services, shop.books, { dataUri, image: JPEG_IMAGE });
  await waitForEmptyOutbox(shop.books);
  const counter = await startMemberDevice(shop, 'staff');
  renderApp(counter, `/invoices/${(await saveBulbSale(counter)).id}`);
  await waitFor(() => expect([...counter.services.files.contents.values()]).toContainEqual(JPEG_BYTES));

  await pressButton('PDF');

  await waitFor(() => expect(getLastPdfHtml(counter.services)).toContain(dataUri));
});
