import { Controls } from './Controls';

/** The iframe gives the app a phone-sized window for `Dimensions` and modals. */
export function DesktopShell() {
  return (
    <main className="desktop-shell">
      <iframe title="Chorong" src={window.location.href} />
      <aside>
        <h1>Chorong preview</h1>
        <p>
          These controls stand in for the phone and the room. Sign-in codes are
          printed in the terminal.
        </p>
        <Controls />
      </aside>
    </main>
  );
}
