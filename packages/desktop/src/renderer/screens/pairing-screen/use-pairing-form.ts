import { PAIRING_CODE_LENGTH } from '@regnal/core/warrants';
import { useState } from 'react';

import { useBridge } from '../../hooks/use-bridge';
import { useCommand } from '../../hooks/use-command';

interface PairingFormModel {
  code: string;
  isComplete: boolean;
  isSubmitted: boolean;
  isPairing: boolean;
  addCharacters(characters: string): void;
  deleteLastCharacter(): void;
  submitCode(): void;
}

export function usePairingForm(): PairingFormModel {
  const bridge = useBridge();
  const [code, setCode] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [pair, isPairing] = useCommand(() => bridge.pair(code));
  const isComplete = code.length === PAIRING_CODE_LENGTH;

  function editCode(editedCode: string) {
    setCode(editedCode.slice(0, PAIRING_CODE_LENGTH));
    setIsSubmitted(false);
  }

  /** A whole code, or any input after a refused code, replaces what is there. */
  function addCharacters(characters: string) {
    if (characters === '') return;
    const isReplacing = isSubmitted || characters.length >= PAIRING_CODE_LENGTH;
    editCode(isReplacing ? characters : code + characters);
  }

  function deleteLastCharacter() {
    editCode(code.slice(0, -1));
  }

  function submitCode() {
    if (!isComplete || isPairing) return;
    setIsSubmitted(true);
    pair();
  }

  return {
    code,
    isComplete,
    isSubmitted,
    isPairing,
    addCharacters,
    deleteLastCharacter,
    submitCode,
  };
}
