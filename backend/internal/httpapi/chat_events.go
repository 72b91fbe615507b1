package httpapi

func (server *Server) listChatEvents() map[string]socketEvent {
	return nil
}
