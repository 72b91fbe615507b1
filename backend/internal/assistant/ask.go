package assistant

import (
	"context"
	"log/slog"
	"slices"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

// contextTurnCount is the number of stored turns that precede the question in a model call.
const contextTurnCount = 10

const systemInstruction = `You are the study assistant of Zameel, an app for university students.
Help only with study and university topics: course material, assignments, study methods, exams, academic writing and campus life.
Decline any other topic in one polite sentence, and offer help with studying instead.
Answer in the language of the student's latest question.
Be concise: the answer is read on a phone. Use Markdown without images, HTML or LaTeX, and write formulas in plain text.
You have no access to the student's records or to any university's systems. Say so when you are unsure, and never invent a university's rules, dates or people.`

var (
	errUnavailable     = apperror.New(apperror.Unavailable, "assistant_unavailable", "OPENAI_API_KEY is not set")
	errConsentRequired = apperror.New(apperror.Forbidden, "consent_required", "set hasAssistantConsent with PATCH /me first")
	errModelFailed     = apperror.New(apperror.Unavailable, "assistant_failed", "the model gave no reply and the question was not counted; retry")
)

// Ask stores the question with the model's reply, and returns the reply. A repeated call with the
// same replyID returns the stored reply and makes no model call.
func (service *Service) Ask(ctx context.Context, viewer *model.User, replyID, text string) (api.AssistantTurn, error) {
	if service.Config.OpenAIAPIKey == "" {
		return api.AssistantTurn{}, errUnavailable
	}
	if !viewer.HasAssistantConsent {
		return api.AssistantTurn{}, errConsentRequired
	}
	// The call outlives a dropped connection, so that the client's retry finds the reply.
	ctx = context.WithoutCancel(ctx)

	turns, err := service.listNewestTurns(ctx, viewer.ID, nil, contextTurnCount)
	if err != nil {
		return api.AssistantTurn{}, err
	}
	slices.Reverse(turns)
	reservation, storedReply, err := service.reserveQuestion(ctx, viewer.ID, replyID)
	if err != nil {
		return api.AssistantTurn{}, err
	}
	if storedReply != nil {
		return storedReply.ToAPI(), nil
	}

	question := service.newTurn(uuid.NewString(), viewer.ID, api.AssistantRoleUser, text)
	replyText, err := service.chatModel.CreateReply(ctx, systemInstruction, append(turns, question))
	if err != nil {
		slog.ErrorContext(ctx, "model call failed", "error", err)
		if _, err := deleteReservation(service.DB.WithContext(ctx), reservation); err != nil {
			return api.AssistantTurn{}, err
		}
		return api.AssistantTurn{}, errModelFailed
	}
	reply := service.newTurn(replyID, viewer.ID, api.AssistantRoleAssistant, replyText)
	return reply.ToAPI(), service.commitReservation(ctx, reservation, question, reply)
}

func (service *Service) newTurn(id, userID string, role api.AssistantRole, text string) model.AssistantTurn {
	return model.AssistantTurn{ID: id, UserID: userID, Role: role, Text: text, CreatedAt: service.Now()}
}
