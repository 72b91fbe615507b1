package fakemodel

import (
	"encoding/json"
	"net/http"
	"strings"
	"unicode"
)

type object = map[string]any

// The canned replies, in Markdown.
const (
	EnglishReply = "Here is a way to work through it:\n\n" +
		"1. **Start from the definition**, and restate it in your own words.\n" +
		"2. **Solve one small example** by hand, such as `A·v = λ·v` for a 2×2 matrix.\n" +
		"3. **Test yourself tomorrow** without your notes.\n\n" +
		"*This sample answer comes from the development server.*"
	ArabicReply = "إليك طريقة تساعدك على الفهم:\n\n" +
		"1. **ابدأ من التعريف** وأعد صياغته بأسلوبك.\n" +
		"2. **حلّ مثالًا صغيرًا** بيدك، من تمارين MATH 244 مثلًا.\n" +
		"3. **اختبر نفسك غدًا** دون الرجوع إلى ملاحظاتك.\n\n" +
		"هذه إجابة تجريبية من خادم التطوير."
)

func getCannedReply(question string) string {
	if strings.ContainsFunc(question, func(character rune) bool { return unicode.Is(unicode.Arabic, character) }) {
		return ArabicReply
	}
	return EnglishReply
}

// NewReplyResponse answers with content.
func NewReplyResponse(content string) http.HandlerFunc {
	return newMessageResponse(object{"role": "assistant", "content": content, "refusal": nil})
}

// NewRefusalResponse answers with a refusal and null content.
func NewRefusalResponse(refusal string) http.HandlerFunc {
	return newMessageResponse(object{"role": "assistant", "content": nil, "refusal": refusal})
}

// NewNoChoicesResponse answers with an empty list of choices.
func NewNoChoicesResponse() http.HandlerFunc {
	return newCompletionResponse([]object{})
}

// NewErrorResponse answers with status and OpenAI's error body.
func NewErrorResponse(status int, code string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writeJSON(writer, status, object{"error": object{"message": http.StatusText(status), "type": code, "code": code, "param": nil}})
	}
}

func newMessageResponse(message object) http.HandlerFunc {
	return newCompletionResponse([]object{{"index": 0, "message": message, "finish_reason": "stop", "logprobs": nil}})
}

func newCompletionResponse(choices []object) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writeJSON(writer, http.StatusOK, object{
			"id": "chatcmpl-fake", "object": "chat.completion", "created": 0, "model": "fake", "choices": choices,
		})
	}
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body) // The client may have disconnected.
}
