package validation_test

import (
	"encoding/json"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"zameel/internal/validation"
)

var schema = openapi3.NewObjectSchema().WithProperties(map[string]*openapi3.Schema{
	"text":    openapi3.NewStringSchema().WithMaxLength(5),
	"options": openapi3.NewArraySchema().WithItems(openapi3.NewStringSchema().WithMinLength(1)),
	"scores":  openapi3.NewObjectSchema().WithAdditionalProperties(openapi3.NewIntegerSchema().WithMin(1).WithMax(5)),
})

func sanitizeInput(t *testing.T, input string) string {
	output, err := validation.SanitizeJSON([]byte(input), schema)
	require.NoError(t, err)
	return string(output)
}

func TestStringsAreTrimmedAtEveryDepth(t *testing.T) {
	assert.JSONEq(t, `{"text": "a b", "options": ["c"]}`, sanitizeInput(t, `{"text": "\ufeff a b\u00a0\n", "options": [" c "]}`))
}

func TestUnknownAndDifferentlyCasedPropertiesAreDropped(t *testing.T) {
	assert.JSONEq(t, `{"text": "a"}`, sanitizeInput(t, `{"text": "a", "TEXT": "longer than five", "role": 1}`))
}

func TestErrorNamesTheCause(t *testing.T) {
	for input, expected := range map[string]string{
		`{"text": "abcdef"}`:         "text: maximum string length is 5",
		`{"text": 1}`:                "text: value must be a string",
		`{"options": ["a", " "]}`:    "options.1: minimum string length is 1",
		`{"scores": {"quality": 6}}`: "scores.quality: number must be at most 5",
		`{"options": ["a\u0000"]}`:   "NUL",
		`{"text": "a"`:               "malformed JSON",
		`{} {}`:                      "malformed JSON",
		`[]`:                         "must be an object",
	} {
		_, err := validation.SanitizeJSON([]byte(input), schema)

		assert.ErrorContains(t, err, expected, input)
	}
}

func TestLengthCountsCodePointsAfterTrimming(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		characters := rapid.SliceOfN(rapid.SampledFrom([]rune("aسّ📚")), 0, 8).Draw(t, "characters")
		padding := rapid.StringOf(rapid.SampledFrom([]rune(" \n\t\u00a0\u3000"))).Draw(t, "padding")
		input, err := json.Marshal(map[string]string{"text": padding + string(characters) + padding})
		require.NoError(t, err)

		_, err = validation.SanitizeJSON(input, schema)

		require.Equal(t, len(characters) <= 5, err == nil)
	})
}

func FuzzSanitizedOutputIsStable(f *testing.F) {
	for _, seed := range []string{`{"text": " a "}`, `{"options": [[{}]]}`, `{"scores": {"a": 1e400}}`, `null`, "{\"text\": \"\xff\"}"} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, input []byte) {
		output, err := validation.SanitizeJSON(input, schema)
		if err != nil {
			require.ErrorContains(t, err, "invalid_input")
			return
		}
		assert.Equal(t, string(output), sanitizeInput(t, string(output)))
	})
}
