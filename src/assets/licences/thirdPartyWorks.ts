import type licenceTexts from './licenceTexts.json';

export interface ThirdPartyWork {
  name: string;
  purpose: 'ocrModels' | 'ocrRuntime' | 'wordLists' | 'textFont' | 'iconFont';
  licence: keyof typeof licenceTexts;
  /** Legal notices, which are not translated. */
  notices: string[];
}

export const THIRD_PARTY_WORKS: ThirdPartyWork[] = [
  {
    name: 'PaddleOCR',
    purpose: 'ocrModels',
    licence: 'Apache License 2.0',
    notices: [
      'Copyright (c) PaddlePaddle Authors. All Rights Reserved.',
      'The PP-OCRv4 detector and recogniser (https://github.com/PaddlePaddle/PaddleOCR), in the ONNX format distributed by Guten OCR.',
    ],
  },
  {
    name: 'ONNX Runtime',
    purpose: 'ocrRuntime',
    licence: 'MIT License',
    notices: ['Copyright (c) Microsoft Corporation. All rights reserved.'],
  },
  {
    name: 'zxcvbn-ts',
    purpose: 'wordLists',
    licence: 'MIT License',
    notices: [
      'Includes data derived from OpenSubtitles 2024, provided by Helsinki-NLP / OPUS (https://opus.nlpl.eu/) under ODC-BY, the Open Data Commons Attribution License (https://opendatacommons.org/licenses/by/1-0/).',
      'Original data is attributed to subtitle contributors and rights holders. This package contains a processed derivative: tokenized text, frequency aggregation, normalization and filtering. Any redistribution of this package must retain this notice.',
      'Also includes word frequencies derived from Wikipedia.',
      'Copyright (c) 2012-2016 Dan Wheeler and Dropbox, Inc.',
      'Copyright (c) 2021 @zxcvbn-ts',
    ],
  },
  {
    name: 'IBM Plex',
    purpose: 'textFont',
    licence: 'SIL Open Font License 1.1',
    notices: ['Copyright © 2017 IBM Corp. with Reserved Font Name "Plex"'],
  },
  {
    name: 'Material Design Icons',
    purpose: 'iconFont',
    licence: 'Apache License 2.0',
    notices: ['By Pictogrammers (https://pictogrammers.com/).'],
  },
];
