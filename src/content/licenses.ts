export interface LicenseNotice {
  name: string;
  /** An SPDX expression, or a description where none applies. */
  license: string;
  /** The notice's text, as indexes into `LicenseBundle.paragraphs`. */
  paragraphIndexes: number[];
}

export interface LicenseBundle {
  pythonVersion: string;
  /** Each distinct paragraph once. Most notices differ only in their copyright line. */
  paragraphs: string[];
  notices: LicenseNotice[];
}
