/** Where a recording's bytes are in the bundled pack files. */
export type Clip = { pack: number; offset: number; length: number };

export type DictEntry = {
  /** "d" and the ministry's number. */
  id: string;
  hanzi: string;
  tailo: string;
  poj: string;
  mandarinGloss: string;
  simplifiedGloss: string;
  /** Empty if we have written none. */
  englishGloss: string;
  /** Empty if there is no recording. */
  audioFile: string;
  clip?: Clip;
  register?: 'literary' | 'everyday';
  otherReadings: string[];
  /** The ministry's definitions, in its own words. */
  senses: string[];
  /** A proverb, a loanword, a place or a surname. */
  isAppendix: boolean;
};

/** An entry as it is bundled, with the terms that the phone indexes it by. */
export type DictRecord = DictEntry & {
  search: {
    /** The folded headword first, then its Simplified and other spellings. */
    spellings: string[];
    /** The `toneKey` of the first reading, then of the others, then of each without its `--`. */
    tones: string[];
    /** The `tailoKey` of each reading. */
    readings: string[];
    /** The `searchKeys` of all readings. */
    keys: string[];
    /** The `glossPieces` of all glosses. */
    meanings: string[];
    /** The pieces of our own short glosses, if it is a core word. They lead the other meanings. */
    coreMeanings: string[];
    mandarin: string;
    english: string;
  };
};
