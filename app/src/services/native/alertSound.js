import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export const alertSound = {
  /** Plays the alert repeatedly. Returns a function that stops it. */
  startLoop() {
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    const player = createAudioPlayer(require('../../../assets/alert.wav'));
    player.loop = true;
    player.play();
    return () => {
      player.pause();
      player.remove();
      // `remove` only unregisters the player. This frees its decoder.
      player.release();
    };
  },
};
