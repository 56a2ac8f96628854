export async function askToNotify(): Promise<void> {
    // Browsers show the question only just after the user has done something.
    if (Notification.permission === 'default' && navigator.userActivation.isActive) {
        await Notification.requestPermission();
    }
}

export async function notifyIfAway(title: string): Promise<void> {
    if (document.hidden && Notification.permission === 'granted') new Notification(title);
}
