// Reads a PDF from standard input, and prints `{ text, imageCount }` of each page as JSON.
import { buffer } from 'node:stream/consumers';
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

const bytes = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocumentProxy(bytes, { verbosity: 0 });
const { text: pageTexts } = await extractText(pdf);
const { OPS } = await getResolvedPDFJS();
const pages = [];
for (const [index, text] of pageTexts.entries()) {
  const page = await pdf.getPage(index + 1);
  const { fnArray: operators } = await page.getOperatorList();
  const images = operators.filter(
    operator => operator === OPS.paintImageXObject,
  );
  pages.push({ text, imageCount: images.length });
}
console.log(JSON.stringify(pages));
