const { statSync } = require('node:fs');
const Sequencer = require('@jest/test-sequencer').default;

/** Jest assigns files to shards by a hash of their path, which can give one shard most of the work. */
module.exports = class FileSizeSequencer extends Sequencer {
  shard(tests, { shardIndex, shardCount }) {
    const getSizeBytes = ({ path }) => statSync(path).size;
    return tests
      .toSorted(
        (first, second) =>
          getSizeBytes(first) - getSizeBytes(second) ||
          first.path.localeCompare(second.path),
      )
      .filter((_test, index) => index % shardCount === shardIndex - 1);
  }
};
