import { buildDictionary } from './build';
import { DownloadError, downloadSources, sourcesIn } from './sources';
import { isFresh } from './stamp';

type Options = {
  /** The folder that has the ministry's files. Without it they are downloaded into `cache`. */
  sourcesFolder?: string;
  url: string;
  cache: string;
  output: string;
  onlyIfStale: boolean;
  /** Falls back on the core words when the download fails. */
  allowCoreOnly: boolean;
};

/** Brings the bundled dictionary up to date, and gives one line that says what happened. */
export async function ensureDictionary(options: Options): Promise<string> {
  const { sourcesFolder, url, cache, output } = options;
  const sources = sourcesIn(sourcesFolder || cache);
  if (options.onlyIfStale && isFresh(output, sources)) return 'The dictionary is up to date.';

  try {
    if (!sourcesFolder) await downloadSources(url, cache);
  } catch (error) {
    if (!(error instanceof DownloadError)) throw error;
    if (!options.allowCoreOnly) {
      throw new Error(
        `${error.message} Try again, or set DICTIONARY_SOURCES to a folder that has the ministry's files.`,
      );
    }
    await buildDictionary(null, output);
    return `The ministry can't be reached, so the app starts on our core words, without recordings. ${error.message}`;
  }

  const { entries, recordings, withEnglish } = await buildDictionary(sources, output);
  const share = ((100 * withEnglish) / entries).toFixed(1);
  return `Built the dictionary: ${entries} entries, ${recordings} recordings, ${withEnglish} English glosses (${share}%).`;
}
