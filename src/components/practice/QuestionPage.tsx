import { useRef, type ComponentProps } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { FeedbackPanel } from './FeedbackPanel';
import { QuestionView } from './QuestionView';

/** The question and its feedback scroll together, so that neither covers the other. */
export function QuestionPage(props: ComponentProps<typeof QuestionView>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent) {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  return (
    <ScrollView ref={scrollViewRef} bounces={false} contentContainerStyle={styles.content}>
      <QuestionView {...props} />
      {props.feedback && <FeedbackPanel feedback={props.feedback} onLayout={scrollToFeedback} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
