export default function PanelSection({ title, status, children }) {
    return (
        <section>
            <header>
                <h3>{title}</h3>
                <span>{status}</span>
            </header>
            {children}
        </section>
    );
}
