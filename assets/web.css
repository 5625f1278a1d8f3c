html {
    background: #16161e;
    color-scheme: dark;
    overscroll-behavior: none;
    -webkit-font-smoothing: antialiased;
}

* {
    scrollbar-color: rgba(255, 255, 255, 0.2) transparent;
    scrollbar-width: thin;
}

select {
    appearance: none;
}

option {
    background: #1e1e2c;
}

/* Gesture Handler disables touch scrolling inline. Only the drag handles need that. */
#tile-order {
    touch-action: pan-y !important;
}
