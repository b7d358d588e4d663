import { Text, View } from 'react-native';

import { listTextLines } from '../support/htmlText';

function HtmlView({ html }) {
  return (
    <View testID="html-view">
      {listTextLines(html).map((line, index) => (
        <Text key={index}>{line}</Text>
      ))}
    </View>
  );
}

/** `pdf.createFile` records the HTML: read it with `getLastPdfHtml`. */
export function createFakeDocumentServices() {
  return {
    HtmlView,
    images: {
      pickImage: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      shrinkImage: jest.fn(async (uri) => uri),
    },
    pdf: {
      createFile: jest.fn(async (_html, fileName) => `memory://cache/${fileName}`),
      showPreview: jest.fn().mockResolvedValue(undefined),
    },
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      sendFileByWhatsApp: jest.fn().mockResolvedValue(true),
      sendFileBySms: jest.fn().mockResolvedValue(true),
      sendFileByEmail: jest.fn().mockResolvedValue(true),
    },
  };
}

export function getLastPdfHtml(services): string {
  return services.pdf.createFile.mock.lastCall[0];
}

/** Makes the camera and the gallery return `content`. */
export function setPickedImage(services, content: Buffer) {
  const uri = 'memory://picked/image';
  services.files.contents.set(uri, content);
  services.images.pickImage.mockResolvedValue({ status: 'picked', uri });
}
