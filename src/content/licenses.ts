export interface LicenseNotice {
  name: string;
  /** An SPDX expression, or a description where none applies. */
  license: string;
  /** The notice's attributions and licences, as indexes into `LicenseBundle.texts`. */
  textIndexes: number[];
}

export interface LicenseBundle {
  pythonVersion: string;
  /** Each distinct paragraph once. Most texts differ only in their copyright line. */
  paragraphs: string[];
  /** Each distinct text once, as indexes into `paragraphs`. */
  texts: number[][];
  notices: LicenseNotice[];
}

export function getNoticeParagraphs(bundle: LicenseBundle, notice: LicenseNotice): string[] {
  return notice.textIndexes
    .flatMap((textIndex) => bundle.texts[textIndex] ?? [])
    .flatMap((paragraphIndex) => bundle.paragraphs[paragraphIndex] ?? []);
}
