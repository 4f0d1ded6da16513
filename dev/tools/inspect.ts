// Usage: npm run -s inspect -- FILE...
// Prints one JSON line for each file, as the server's own code reads it.
import { inspectDocument } from './inspectDocument';
import { inspectMessage } from './inspectMessage';
import { printFileReports } from './printFileReports';

printFileReports('inspect', file =>
  /\.eml$/i.test(file.fileName)
    ? inspectMessage(file.content)
    : inspectDocument(file),
);
