import type { AlertTarget, LocalAlert, Push, PushPermission } from '@/push/Push';

type Listener = (target: AlertTarget) => void;

function addListener(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The system's notifications, in memory. */
export class FakePush implements Push {
  /** One for each registration with permission, as a push service would issue it. */
  tokens: string[] = [];
  /** Every alert in the order shown. A repeated one is listed twice. */
  shownAlerts: LocalAlert[] = [];
  scheduledAlerts: LocalAlert[] = [];
  promptCount = 0;
  private unhandledTap: AlertTarget | null = null;
  private readonly receiveListeners = new Set<Listener>();
  private readonly openListeners = new Set<Listener>();

  constructor(
    public permission: PushPermission = 'granted',
    private readonly answerPrompt: () => PushPermission = () => 'granted',
  ) {}

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async register(): Promise<PushPermission> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.answerPrompt();
    }
    if (this.permission === 'granted') this.tokens.push(`fake-push-token-${this.tokens.length + 1}`);
    return this.permission;
  }

  async schedule(alert: LocalAlert): Promise<boolean> {
    if (this.permission !== 'granted') return false;
    await this.cancel(alert.id);
    if (alert.showAt) this.scheduledAlerts.push(alert);
    else this.showAlert(alert);
    return true;
  }

  async cancel(alertId: string): Promise<void> {
    this.scheduledAlerts = this.scheduledAlerts.filter(({ id }) => id !== alertId);
  }

  async cancelAll(): Promise<void> {
    this.scheduledAlerts = [];
    this.shownAlerts = [];
    this.unhandledTap = null;
  }

  onReceive(listener: Listener): () => void {
    return addListener(this.receiveListeners, listener);
  }

  onOpen(listener: Listener): () => void {
    if (this.unhandledTap) listener(this.unhandledTap);
    this.unhandledTap = null;
    return addListener(this.openListeners, listener);
  }

  /** Shows the deferred alerts that are due at `now`, as the system would. */
  replayDueAlerts(now: Date): void {
    const dueAlerts = this.scheduledAlerts.filter(({ showAt }) => showAt && showAt <= now);
    this.scheduledAlerts = this.scheduledAlerts.filter((alert) => !dueAlerts.includes(alert));
    dueAlerts.forEach((alert) => this.showAlert(alert));
  }

  /** A tap before the app has subscribed is a cold start. */
  tapAlert(target: AlertTarget): void {
    this.unhandledTap = this.openListeners.size === 0 ? target : null;
    this.openListeners.forEach((listener) => listener(target));
  }

  private showAlert(alert: LocalAlert): void {
    this.shownAlerts.push(alert);
    this.receiveListeners.forEach((listener) => listener(alert));
  }
}
