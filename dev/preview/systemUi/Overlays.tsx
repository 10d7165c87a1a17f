import { useStore } from 'zustand';

import { banners, dismissBanner, openBanner } from '../standIns/push';
import { lockPrompt } from '../standIns/screenLock';

export function NotificationBanners() {
  const notifications = useStore(banners);
  return (
    <div className="stand-in banners" role="log" aria-label="System notifications">
      {notifications.map((notification) => (
        <div key={`${notification.branchId}:${notification.id}`} className="card">
          <button onClick={() => openBanner(notification)}>
            <strong>{notification.title}</strong> {notification.body}
          </button>
          <button aria-label="Dismiss notification" onClick={() => dismissBanner(notification)}>
            ×
          </button>
        </div>
      ))}
    </div>
  );
}

export function LockPromptDialog() {
  const prompt = useStore(lockPrompt);
  if (!prompt) return null;
  return (
    <div className="stand-in backdrop">
      <div className="card" role="dialog" aria-label="Screen lock">
        <h2>{prompt.message}</h2>
        <p>A phone asks for your face, fingerprint or passcode here.</p>
        <button className="primary" autoFocus onClick={() => prompt.answerPrompt(true)}>
          Authenticate
        </button>
        <button onClick={() => prompt.answerPrompt(false)}>Cancel</button>
      </div>
    </div>
  );
}
