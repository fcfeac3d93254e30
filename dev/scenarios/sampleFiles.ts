import type { FileContent } from '../../src/utils/services/fileServices';

/** A 420 by 594 PNG of a letter, with bars instead of text. */
const IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAaQAAAJSAgMAAADxAVk/AAAADFBMVEX////U1NgzNjwrXJ6Iz12aAAAAwklEQVR42u3cuw2AIABFUUakcT9qltTKziDxh8A5C9xK8wLREAAAAACAEaw7JaWGpVykpKTkbaSk1Ka0HFBS+qLkyVVSAgAAAAAAAN6Ur0pKSkpKSn8pAQAAUGd5npLSW58XAUB320hJyTACwDZyxqJkHgEw6zZSUjJ9AAAAYAZuhZRalQBg+G0UlZTqSwAwxblRVFKyjwAYehspKbkjAwAAAAAAAAAAAAAAoIl8InVYAij57jcGSkoAAAAAAAAAwB0bEJH11Ua8yPAAAAAASUVORK5CYII=';

const PDF_SOURCE = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R
/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length 49>> stream
BT /F1 32 Tf 64 740 Td (Sample certificate) Tj ET
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

function toBytes(binaryText: string): Uint8Array {
  return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
}

export const SAMPLE_IMAGE: FileContent = {
  name: 'Course confirmation.png',
  mimeType: 'image/png',
  bytes: toBytes(atob(IMAGE_BASE64)),
};

export const SAMPLE_PDF: FileContent = {
  name: 'Language certificate.pdf',
  mimeType: 'application/pdf',
  bytes: toBytes(PDF_SOURCE),
};
