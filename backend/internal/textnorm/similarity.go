package textnorm

import (
	"slices"
	"strings"
)

const (
	// MaxWordLength is the number of letters that are compared; the rest of a longer word is ignored.
	MaxWordLength = 32
	// minTypoLength is the length of the shortest word that is recognizable with a typo.
	minTypoLength         = 3
	maxPhoneticSimilarity = 0.98
	maxTypoSimilarity     = 0.88
)

// Spelling is a folded word, prepared for comparison with other words.
type Spelling struct {
	letters  []rune
	phonemes string
	isArabic bool
}

// NewSpelling prepares the Text or the Stem of a Word.
func NewSpelling(word string) Spelling {
	if IsNumber(word) {
		return Spelling{}
	}
	letters := []rune(word)
	letters = letters[:min(len(letters), MaxWordLength)]
	phonemes, isArabic := transcribe(string(letters))
	return Spelling{letters: letters, phonemes: phonemes[:min(len(phonemes), MaxWordLength)], isArabic: isArabic}
}

// ListTypoKeys returns the word and each result of deleting one letter from it. Two words that
// differ by one typo share a key.
func (spelling Spelling) ListTypoKeys() []string {
	letters := spelling.letters
	if len(letters) < minTypoLength {
		return nil
	}
	keys := []string{string(letters)}
	if len(letters) > minTypoLength {
		for index := range letters {
			keys = append(keys, string(letters[:index])+string(letters[index+1:]))
		}
	}
	return slices.Compact(keys)
}

// GetSimilarity returns a value from 0 to below 1 for two different words: the better of their
// phonetic similarity and their similarity as a typo. A number is similar to nothing.
func (spelling Spelling) GetSimilarity(other Spelling) float64 {
	return max(spelling.getPhoneticSimilarity(other), spelling.getTypoSimilarity(other))
}

func (spelling Spelling) getTypoSimilarity(other Spelling) float64 {
	left, right := spelling.letters, other.letters
	longerLength := max(len(left), len(right))
	if min(len(left), len(right)) < minTypoLength || longerLength == minTypoLength && !isTransposition(left, right) {
		return 0
	}
	for len(left) > 0 && len(right) > 0 && left[0] == right[0] {
		left, right = left[1:], right[1:]
	}
	for len(left) > 0 && len(right) > 0 && left[len(left)-1] == right[len(right)-1] {
		left, right = left[:len(left)-1], right[:len(right)-1]
	}
	similarity := min(maxTypoSimilarity, 1-1/float64(longerLength+3))
	switch {
	case len(left)+len(right) <= 1, len(left) == 2 && isTransposition(left, right):
		return similarity
	case len(left) == 1 && len(right) == 1:
		// A word has many more neighbors by substitution than by the other typos, so each is less likely.
		return similarity - 0.04
	}
	return 0
}

// isTransposition reports whether swapping two adjacent letters of left gives right.
func isTransposition(left, right []rune) bool {
	for index := 0; index+1 < len(left) && len(left) == len(right); index++ {
		if left[index] != right[index] {
			return left[index] == right[index+1] && left[index+1] == right[index] && slices.Equal(left[index+2:], right[index+2:])
		}
	}
	return false
}

// getPhoneticSimilarity is a weighted edit distance between the phonemes, scaled by the number of consonants.
func (spelling Spelling) getPhoneticSimilarity(other Spelling) float64 {
	left, right := spelling.phonemes, other.phonemes
	if left == "" || right == "" {
		return 0
	}
	isOtherScript := spelling.isArabic != other.isArabic
	var insertionCosts, distances [MaxWordLength + 1]float64
	for column := range len(right) {
		insertionCosts[column] = getDeletionCost(right, column, isOtherScript)
		distances[column+1] = distances[column] + insertionCosts[column]
	}
	for row := range len(left) {
		deletionCost := getDeletionCost(left, row, isOtherScript)
		diagonal := distances[0]
		distances[0] += deletionCost
		for column := range len(right) {
			substituted := diagonal + substitutionCosts[left[row]][right[column]]
			diagonal = distances[column+1]
			distances[column+1] = min(substituted, diagonal+deletionCost, distances[column]+insertionCosts[column])
		}
	}
	scale := 1 + float64(countConsonants(left)+countConsonants(right))/8
	return min(maxPhoneticSimilarity, max(0, 1-distances[len(right)]/scale))
}

func countConsonants(phonemes string) int {
	count := 0
	for index := range len(phonemes) {
		if strings.IndexByte("aeiouAIUYH+'", phonemes[index]) < 0 {
			count++
		}
	}
	return count
}
