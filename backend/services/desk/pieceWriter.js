const FIRST_SIZE = 64 * 1024;
const MOST_BYTES_A_UNIT = 3;
const WORD = 4;

class GrowingBytes {
  length = 0;
  buffer = Buffer.allocUnsafeSlow(FIRST_SIZE);
  view = new DataView(this.buffer.buffer);

  /** With a word to spare, since pieces are copied by the word. */
  makeRoom(size) {
    const needed = this.length + size + WORD;
    if (needed > this.buffer.length) {
      const larger = Buffer.allocUnsafeSlow(needed * 2);
      this.buffer.copy(larger, 0, 0, this.length);
      this.buffer = larger;
      this.view = new DataView(larger.buffer);
    }
  }

  addText(text) {
    this.makeRoom(text.length * MOST_BYTES_A_UNIT);
    this.length += this.buffer.write(text, this.length);
  }
}

/**
 * Writes a long file whose pieces repeat. Each is encoded once, beside the others,
 * since strings lie so far apart in memory that fetching them takes most of the time.
 */
export class PieceWriter extends GrowingBytes {
  kept = new GrowingBytes();
  bounds = [0];

  /** Gives the piece's number, for `add`. */
  keep(text) {
    this.kept.addText(text);
    return this.bounds.push(this.kept.length) - 2;
  }

  add(piece) {
    const start = this.bounds[piece];
    const size = this.bounds[piece + 1] - start;
    this.makeRoom(size);
    const {view, length} = this;
    const source = this.kept.view;
    for (let offset = 0; offset < size; offset += WORD) {
      const word = source.getInt32(start + offset, true);
      view.setInt32(length + offset, word, true);
    }
    this.length += size;
  }

  /** For a number's few characters, which need no encoder. */
  addDigits(digits) {
    this.makeRoom(digits.length);
    for (let index = 0; index < digits.length; index++) {
      this.buffer[this.length++] = digits.charCodeAt(index);
    }
  }

  /** Gives the bytes written so far, and starts again. The pieces stay. */
  take() {
    const bytes = Buffer.from(this.buffer.subarray(0, this.length));
    this.length = 0;
    return bytes;
  }
}
