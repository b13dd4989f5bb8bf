import React, { createContext, useContext, useState } from 'react';

const ToastContext = createContext(null);
const SetToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  return (
    <SetToastContext.Provider value={setToast}>
      <ToastContext.Provider value={toast}>{children}</ToastContext.Provider>
    </SetToastContext.Provider>
  );
}

export function useCurrentToast() {
  return useContext(ToastContext);
}

/** Returns `showToast({ title, detail, isError, action: { label, onPress } })`; null hides it. */
export function useShowToast() {
  return useContext(SetToastContext);
}
