import type { Dictation, Services } from '@/lib/services';

type Audio = Pick<Services, 'speech' | 'readAloud'>;

/** Keeps dictation and read-aloud apart, or the microphone would take the tutor for the child. */
export function takeTurns({ speech, readAloud }: Audio): Audio {
  let dictation: Dictation | undefined;
  let latestTurn = 0;

  function stopReading() {
    latestTurn += 1;
    readAloud.stop();
  }

  return {
    speech: {
      listen(options) {
        stopReading();
        dictation?.cancel();
        dictation = speech.listen(options);
        return dictation;
      },
    },
    readAloud: {
      async speak(text, language) {
        const turn = ++latestTurn;
        dictation?.stop();
        await dictation?.result;
        return turn === latestTurn ? readAloud.speak(text, language) : { status: 'stopped' };
      },
      stop: stopReading,
    },
  };
}
