// Usage: npm run -s read-text -- FILE...
// Prints one JSON line for each image or PDF, with its suggestions and its text.
import { checkDocument } from '../../functions/src/files/checkDocument';
import { readFileText } from '../../functions/src/reading/readFileText';
import { printFileReports } from './printFileReports';

printFileReports('read-text', async file => {
  const { mime } = await checkDocument(file);
  const { text, suggestions } = await readFileText(file.content, mime);
  return { ...suggestions, text };
});
