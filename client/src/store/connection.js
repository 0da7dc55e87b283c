import { create } from 'zustand';
import { watchConnection } from '../services/network';

const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((connection) => connection.online);

export const watchNetwork = () => watchConnection((online) => useConnection.setState({ online }));
