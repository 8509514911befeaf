import { sortBy } from 'es-toolkit';

import type { Piece } from '@/src/chart/model';

import type { AudioContext, SampleBuffer } from './audio-output';
import { VELOCITIES, type Hit } from './note-hits';
import type { Click } from './played-slot';
import type { SampleBank } from './sample-bank';
import { startVoice, type Voice } from './voice';

const MAX_VOICES_PER_PIECE = 4;
const CHOKE_FADE_SECONDS = 0.03;
const STOP_FADE_SECONDS = 0.015;
const HI_HAT_PIECES: readonly Piece[] = ['hhClosed', 'hhOpen', 'hhPedal'];

/** Buzzes and clicks are in the group that is never faded out to make room for another voice. */
type VoiceGroup = Piece | 'unlimited';

/** Times are on the audio clock. */
export interface Sampler {
  playHit(hit: Hit): void;
  /** For a muted or overdue hit, which makes no sound but still ends a ringing open hi-hat. */
  skipHit(hit: Hit): void;
  playClick(click: Click): void;
  /** Fades out every sounding voice and cancels the scheduled ones. */
  fadeOutAll(): void;
  /** Stops every voice without a fade, which a context that is about to suspend cannot finish. */
  stopAll(): void;
}

export function createSampler(context: AudioContext, bank: SampleBank): Sampler {
  const voiceGroups = new Map<VoiceGroup, Voice[]>();

  function addVoice(
    group: VoiceGroup,
    sample: SampleBuffer,
    timeSeconds: number,
    velocity: number,
  ): void {
    const nowSeconds = context.currentTime;
    const voices = (voiceGroups.get(group) ?? []).filter((voice) => voice.endSeconds > nowSeconds);
    voices.push(startVoice(context, sample, timeSeconds, velocity));
    voiceGroups.set(group, voices);
  }

  /** Fades out the oldest voices of `piece` that ring at `timeSeconds`, down to `keptCount`. */
  function limitVoices(piece: Piece, timeSeconds: number, keptCount: number): void {
    const ringingVoices = (voiceGroups.get(piece) ?? []).filter(
      (voice) => voice.startSeconds < timeSeconds && timeSeconds < voice.releaseSeconds,
    );
    const excessCount = ringingVoices.length - keptCount;
    if (excessCount <= 0) return;
    for (const voice of sortBy(ringingVoices, ['startSeconds']).slice(0, excessCount)) {
      voice.release(timeSeconds, CHOKE_FADE_SECONDS);
    }
  }

  function chokeOpenHiHat({ piece, timeSeconds }: Hit): void {
    if (HI_HAT_PIECES.includes(piece)) limitVoices('hhOpen', timeSeconds, 0);
  }

  function listVoices(): Voice[] {
    return [...voiceGroups.values()].flat();
  }

  return {
    playHit(hit) {
      const { piece, timeSeconds } = hit;
      chokeOpenHiHat(hit);
      const group = hit.articulation === 'buzz' ? 'unlimited' : piece;
      if (group === piece) limitVoices(piece, timeSeconds, MAX_VOICES_PER_PIECE - 1);
      addVoice(group, bank.selectHitSample(hit), timeSeconds, hit.velocity);
    },

    skipHit: chokeOpenHiHat,

    playClick({ timeSeconds, isAccented }) {
      const velocity = isAccented ? VELOCITIES.accent : VELOCITIES.normal;
      addVoice('unlimited', bank.getClickSample(isAccented), timeSeconds, velocity);
    },

    fadeOutAll() {
      const nowSeconds = context.currentTime;
      for (const voice of listVoices()) {
        if (voice.startSeconds >= nowSeconds) voice.stop();
        else voice.release(nowSeconds, STOP_FADE_SECONDS);
      }
      voiceGroups.clear();
    },

    stopAll() {
      for (const voice of listVoices()) voice.stop();
      voiceGroups.clear();
    },
  };
}
