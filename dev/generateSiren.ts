/** Synthesizes assets/siren.wav. Run with `npx tsx dev/generateSiren.ts`. */
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'assets/siren.wav';
const SAMPLE_RATE = 11_025;
const BYTES_PER_SAMPLE = 2;
const AMPLITUDE = 0.95 * 0x7fff;

// Three rising sweeps and a pause: unlike a car alarm, and unlike any emergency service.
const SWEEP_SECONDS = 0.4;
const SWEEP_START_FREQUENCIES = [660, 830, 990];
const SWEEP_FREQUENCY_RATIO = 1.5;
const FADE_SECONDS = 0.015;
const PAUSE_SECONDS = 0.3;
const PHRASE_COUNT = 6;

function synthesizeSweep(startFrequency: number): number[] {
  let phase = 0;
  return Array.from({ length: Math.round(SWEEP_SECONDS * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const frequency = startFrequency * SWEEP_FREQUENCY_RATIO ** (time / SWEEP_SECONDS);
    phase += (2 * Math.PI * frequency) / SAMPLE_RATE;
    const envelope = Math.min(1, time / FADE_SECONDS, (SWEEP_SECONDS - time) / FADE_SECONDS);
    // The third harmonic lies where phone speakers are loudest.
    return envelope * (Math.sin(phase) + Math.sin(3 * phase) / 3);
  });
}

function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round(sample * AMPLITUDE), index * BYTES_PER_SAMPLE),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const pause = new Array<number>(Math.round(PAUSE_SECONDS * SAMPLE_RATE)).fill(0);
const phrase = [...SWEEP_START_FREQUENCIES.flatMap(synthesizeSweep), ...pause];
writeFileSync(OUTPUT_PATH, encodeWav(Array.from({ length: PHRASE_COUNT }, () => phrase).flat()));
